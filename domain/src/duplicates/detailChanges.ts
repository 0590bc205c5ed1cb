import type {ContactDetails} from '../model';
import {mapTextFields, subtractValues, type TextField} from './detailFields';
import {getEmailKey, getPhoneKey} from './duplicateKeys';

/** Two versions of one source of a contact's values: a device record or an absorbed contact. */
export interface DetailChange {
  from: ContactDetails;
  to: ContactDetails;
}

function applyValueChanges<Value>(
  target: ContactDetails,
  {from, to}: DetailChange,
  sources: ContactDetails[],
  getValues: (details: ContactDetails) => Value[],
  getKey: (value: Value) => string,
): Value[] {
  const addedValues = subtractValues(getValues(to), [from, target].flatMap(getValues), getKey);
  const keptValues = getValues(target).flatMap(value => {
    const findVersion = (details: ContactDetails): Value | undefined =>
      getValues(details).find(other => getKey(other) === getKey(value));
    const oldValue = findVersion(from);
    const newValue = findVersion(to);
    if (!oldValue || JSON.stringify(oldValue) === JSON.stringify(newValue)) {
      return [value];
    }
    if (newValue) {
      return [newValue];
    }
    // A replacement takes the index of the removed value, so a card's first number stays first.
    return sources.some(findVersion) ? [value] : addedValues.splice(0, 1);
  });
  return [...keptValues, ...addedValues];
}

function findSourceValue(sources: ContactDetails[], field: TextField): string | null | undefined {
  return sources.find(source => source[field])?.[field];
}

/**
 * Applies to `target` only what differs within `change`, so its other edits stay. A removal leaves
 * a value that one of the target's other `sources` still supplies.
 */
export function applyDetailChange(
  target: ContactDetails,
  change: DetailChange,
  sources: ContactDetails[],
): ContactDetails {
  const {from, to} = change;
  return {
    ...mapTextFields(field => {
      if (from[field] === to[field]) {
        return target[field];
      }
      return (
        to[field] ||
        (target[field] === from[field] ? findSourceValue(sources, field) : target[field])
      );
    }),
    phones: applyValueChanges(target, change, sources, details => details.phones, getPhoneKey),
    emails: applyValueChanges(target, change, sources, details => details.emails, getEmailKey),
    isOptedOut:
      from.isOptedOut === to.isOptedOut
        ? target.isOptedOut
        : to.isOptedOut || (target.isOptedOut && sources.some(source => source.isOptedOut)),
  };
}

/**
 * Like applyDetailChange, for a `change` that undoes a merge: a text field that was edited since
 * stays, and any other changed one takes its value from the first of `sources` that has one.
 */
export function revertDetailChange(
  target: ContactDetails,
  change: DetailChange,
  sources: ContactDetails[],
): ContactDetails {
  const {from, to} = change;
  return {
    ...applyDetailChange(target, change, sources),
    ...mapTextFields(field =>
      from[field] !== to[field] && target[field] === from[field]
        ? findSourceValue(sources, field)
        : target[field],
    ),
  };
}
