import {buildStarterItem, type StarterPlaybook} from './starterPlaybook';

export const FINANCIAL_SERVICES_STARTER: StarterPlaybook = {
  name: 'Financial services outreach',
  industry: 'Financial services',
  description: 'Brings risk, compliance and procurement in early.',
  items: [
    buildStarterItem({
      kind: 'pitch',
      title: 'The business case',
      subject: 'A business case for {{org|your firm}}',
      paragraph:
        'This deck sets out the case the way a finance committee would read it: cost, risk and effect on clients. Which of those carries most weight at {{org|your firm}}?',
    }),
    buildStarterItem({
      kind: 'video',
      title: 'The process, end to end',
      subject: 'The process from start to finish',
      paragraph:
        'This demo follows the process from start to finish. As you watch, note where your own checks and approvals would sit, and we can go through them together.',
    }),
    buildStarterItem({
      kind: 'thankyou',
      title: 'Thanks for the review',
      subject: 'Thank you for the careful review',
      paragraph:
        "Thank you for the careful questions. I have a much clearer picture of your controls and reporting deadlines, and I'll shape our proposal around them.",
    }),
    buildStarterItem({
      kind: 'datasheet',
      title: 'Due diligence summary',
      subject: 'For your risk and compliance team',
      paragraph:
        'Here is the summary for your risk and compliance team. If you send me your supplier questionnaire, we can work on it alongside the commercial review.',
    }),
    buildStarterItem({
      kind: 'followup',
      title: 'Before budgets close',
      subject: 'Timing for your budget round',
      paragraph:
        "Is this likely to fall in the current budget or the next one? Either is fine. I'd just like to get you firm figures before your deadline.",
    }),
    buildStarterItem({
      kind: 'request',
      title: 'Meet risk and procurement',
      subject: '30 minutes with risk and procurement?',
      paragraph:
        'Could you introduce me to whoever signs off new suppliers? Half an hour with risk and procurement now should save us both a round of forms later.',
    }),
  ],
};
