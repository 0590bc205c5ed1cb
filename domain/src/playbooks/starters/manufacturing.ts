import {buildStarterItem, type StarterPlaybook} from './starterPlaybook';

export const MANUFACTURING_STARTER: StarterPlaybook = {
  name: 'Manufacturing outreach',
  industry: 'Manufacturing',
  description: 'For plant and operations leaders, ending in a trial on one line.',
  items: [
    buildStarterItem({
      kind: 'pitch',
      title: 'Start with one line',
      subject: 'An idea for one line at {{org|your plant}}',
      paragraph:
        'This deck shows how we would start on a single line and measure the result. Which costs you most at the moment: downtime, scrap or changeovers?',
    }),
    buildStarterItem({
      kind: 'video',
      title: 'See it running',
      subject: 'See it running',
      paragraph:
        "Here is a short demo to show your shift leads. They will spot anything that wouldn't work on your floor, and I'd like to hear it.",
    }),
    buildStarterItem({
      kind: 'thankyou',
      title: 'Thanks for the plant review',
      subject: 'Thank you for taking me through the plant',
      paragraph:
        'Thank you for taking me through your process. Knowing where the line really loses time means I can keep our proposal to what will make a difference.',
    }),
    buildStarterItem({
      kind: 'datasheet',
      title: 'Technical specification',
      subject: 'The specification for your engineers',
      paragraph:
        "Here is the specification for your engineering and maintenance teams. Could they check it against your equipment and flag anything that doesn't match?",
    }),
    buildStarterItem({
      kind: 'followup',
      title: 'Before the next shutdown',
      subject: 'When is your next planned shutdown?',
      paragraph:
        'When is your next planned shutdown? If we work back from that date, we can fit a trial around it and keep clear of production.',
    }),
    buildStarterItem({
      kind: 'request',
      title: 'Ask for line figures',
      subject: 'One month of figures for one line',
      paragraph:
        "Could you send me a month of output, downtime and scrap figures for one line? Rough numbers are fine. I'll come back with a payback estimate you can check.",
    }),
  ],
};
