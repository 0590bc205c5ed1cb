import {configure, fireEvent, screen, waitFor, within} from '@testing-library/react-native';

configure({asyncUtilTimeout: 20_000});

// Sync and database callbacks update the app at any moment, as on a phone. React's warning about
// updates outside act() assumes that the test causes every update.
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});

type Name = string | RegExp;

/** Waits for the enabled control with `role` and `name`, and presses it. */
export async function pressControl(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Replaces the text of the field labelled `label`. */
export async function typeText(label: Name, text: string) {
  const field = await waitFor(() => {
    const [input] = screen.getAllByLabelText(label).filter(({props}) => props.onChangeText);
    expect(input).toBeDefined();
    return input;
  });
  fireEvent.changeText(field, text);
}

export function openTab(name: Name) {
  return pressControl('tab', name);
}

export async function openMenuEntry(name: Name) {
  await pressButton('Open menu');
  // The drawer reveals itself through animated props, which Jest leaves at their first value.
  const options = {includeHiddenElements: true};
  const entries = await screen.findAllByRole('menuitem', options);
  const [entry] = entries.filter(
    item => within(item).queryByText(name, options) ?? within(item).queryByLabelText(name, options),
  );
  fireEvent.press(entry);
}
