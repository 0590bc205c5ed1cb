import {buildStarterItem, type StarterPlaybook} from './starterPlaybook';

export const LOGISTICS_STARTER: StarterPlaybook = {
  name: 'Logistics outreach',
  industry: 'Logistics',
  description: 'For transport and warehouse teams, ending in a trial on one lane.',
  items: [
    buildStarterItem({
      kind: 'pitch',
      title: 'Fewer late loads',
      subject: 'Fewer late loads for {{org|your network}}',
      paragraph:
        'This deck shows how we would start on one lane and measure the result. What hurts most right now: late loads, empty miles or waiting at the dock?',
    }),
    buildStarterItem({
      kind: 'video',
      title: 'What dispatch would see',
      subject: 'What your dispatchers would see',
      paragraph:
        "This short demo shows what your dispatchers would see. Give me an example of a load that went wrong recently and I'll show you how it would have been handled.",
    }),
    buildStarterItem({
      kind: 'thankyou',
      title: 'Thanks for the operations review',
      subject: 'Thank you for taking me through your operation',
      paragraph:
        "Thank you for stepping away from the day's loads to talk. It helped to hear where the handovers between warehouse, driver and customer get difficult.",
    }),
    buildStarterItem({
      kind: 'datasheet',
      title: 'Systems and service details',
      subject: 'The details for operations and IT',
      paragraph:
        "Here are the details for your operations and IT teams. Tell me which transport and warehouse systems you run and I'll confirm how we would work with them.",
    }),
    buildStarterItem({
      kind: 'followup',
      title: 'Before peak season',
      subject: 'Getting ahead of your peak',
      paragraph:
        "When do volumes next climb for {{org|your team}}? I'd like any trial finished well before then, so nobody is learning something new in your busiest weeks.",
    }),
    buildStarterItem({
      kind: 'request',
      title: 'Pick a trial lane',
      subject: 'Which lane should we try first?',
      paragraph:
        "Could you pick one lane for a trial and send me its weekly loads and on-time rate? I'll reply with a target and a start date.",
    }),
  ],
};
