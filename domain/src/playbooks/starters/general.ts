import {buildStarterItem, type StarterPlaybook} from './starterPlaybook';

export const GENERAL_STARTER: StarterPlaybook = {
  name: 'First conversations',
  industry: null,
  description: 'From the introduction to a booked next step, for any buyer.',
  items: [
    buildStarterItem({
      kind: 'pitch',
      title: 'Introduction',
      subject: 'An idea for {{org|your team}}',
      paragraph:
        'Here is a short deck on the problem we solve and how a first project runs. Does it match anything on your list this quarter?',
    }),
    buildStarterItem({
      kind: 'video',
      title: 'Short demo',
      subject: 'A quick look before we talk',
      paragraph:
        "This is easier to show than to describe, so here is a short demo. Tell me which part matters most to {{org|your team}} and I'll start there when we talk.",
    }),
    buildStarterItem({
      kind: 'thankyou',
      title: 'Thanks for the meeting',
      subject: 'Thank you for your time',
      paragraph:
        "Thank you for your time and for being so open about your priorities. If anything I said was unclear, reply here and I'll get you a straight answer.",
    }),
    buildStarterItem({
      kind: 'datasheet',
      title: 'Details to pass on',
      subject: 'The details, ready to forward',
      paragraph:
        "Here are the details in a form you can forward. If a colleague has a question it doesn't answer, send them my way.",
    }),
    buildStarterItem({
      kind: 'followup',
      title: 'Still a priority?',
      subject: 'Is this still a priority?',
      paragraph:
        "Is this still a priority for {{org|your team}}? If the timing has moved, tell me which month suits you and I'll come back then.",
    }),
    buildStarterItem({
      kind: 'request',
      title: 'Book the next step',
      subject: '20 minutes next week?',
      paragraph:
        "Could we take 20 minutes next week to decide whether this is worth taking further? Send me two times that suit you and I'll send the invitation.",
    }),
  ],
};
