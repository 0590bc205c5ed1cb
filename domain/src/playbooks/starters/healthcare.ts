import {buildStarterItem, type StarterPlaybook} from './starterPlaybook';

export const HEALTHCARE_STARTER: StarterPlaybook = {
  name: 'Healthcare outreach',
  industry: 'Healthcare',
  description: 'For clinical and practice leads, from the first idea to a pilot.',
  items: [
    buildStarterItem({
      kind: 'pitch',
      title: 'More time for patients',
      subject: 'Less admin at {{org|your practice}}',
      paragraph:
        'I know clinic time is tight, so this deck is brief. It shows where we could take work off your staff and what would change for patients. Is it worth a short call?',
    }),
    buildStarterItem({
      kind: 'video',
      title: 'A working day, step by step',
      subject: 'What your staff would see',
      paragraph:
        "This demo shows what your staff would see day to day. Could you pass it to someone on the front line? I'd value their honest reaction.",
    }),
    buildStarterItem({
      kind: 'thankyou',
      title: 'Thanks for fitting me in',
      subject: 'Thank you for fitting me in',
      paragraph:
        'Thank you for making time in a full day. Hearing how patients move through your service was a real help. Please pass on my thanks to your team.',
    }),
    buildStarterItem({
      kind: 'datasheet',
      title: 'Privacy and patient data',
      subject: 'For your privacy and IT leads',
      paragraph:
        "Here is the summary for your privacy and IT leads. If they have questions about patient data or your records system, I'm happy to talk to them directly.",
    }),
    buildStarterItem({
      kind: 'followup',
      title: 'Before the committee meets',
      subject: 'Anything you need for the committee?',
      paragraph:
        "When does the group that approves this next meet? If you tell me what they usually ask, I'll get you the answers before the papers go out.",
    }),
    buildStarterItem({
      kind: 'request',
      title: 'Choose a pilot team',
      subject: 'Which team should go first?',
      paragraph:
        'Which ward or clinic would be the best place for a small pilot? If you introduce me to its lead, we can agree what to measure and plan around their rota.',
    }),
  ],
};
