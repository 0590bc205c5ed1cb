import {buildStarterItem, type StarterPlaybook} from './starterPlaybook';

export const SOFTWARE_STARTER: StarterPlaybook = {
  name: 'Software evaluation',
  industry: 'Software',
  description: 'Takes a technical buyer from the first look to a scoped trial.',
  items: [
    buildStarterItem({
      kind: 'pitch',
      title: 'Where we fit in your stack',
      subject: 'Where we fit at {{org|your company}}',
      paragraph:
        'This deck shows where we sit in your stack and what your engineers would no longer have to build or maintain. Is any of that on your roadmap?',
    }),
    buildStarterItem({
      kind: 'video',
      title: 'Product walkthrough',
      subject: 'The product, without the slides',
      paragraph:
        "Here is the product itself, without the slides. If you name one workflow that slows your releases, I'll use it for a live session.",
    }),
    buildStarterItem({
      kind: 'thankyou',
      title: 'Thanks for the technical session',
      subject: 'Thanks for the technical session',
      paragraph:
        "Thanks for walking me through your architecture. If your engineers have more questions about the API or migration, send them over and I'll answer in writing.",
    }),
    buildStarterItem({
      kind: 'datasheet',
      title: 'Security and integrations',
      subject: 'For your security review',
      paragraph:
        "Here is the technical summary for your security review. If {{org|your team}} has its own questionnaire, send it now so it doesn't hold up a trial.",
    }),
    buildStarterItem({
      kind: 'followup',
      title: 'Before sprint planning',
      subject: 'Before your next planning session',
      paragraph:
        "Did the evaluation make it into your next sprint? If something is blocking it, such as access, budget or an integration, tell me which and I'll work on that first.",
    }),
    buildStarterItem({
      kind: 'request',
      title: 'Scope a trial',
      subject: 'Three things a trial must prove',
      paragraph:
        "Could you send me the three things a trial has to prove, and the name of the engineer who would run it? I'll turn them into a one-page plan.",
    }),
  ],
};
