import type {ItemKind, PlaybookDetails, PlaybookItemDetails} from '@pitchfolio/domain';

interface SeedPlaybook extends PlaybookDetails {
  items: PlaybookItemDetails[];
}

function buildItem(
  kind: ItemKind,
  title: string,
  message: {subject: string; paragraph: string; mediaUrl?: string},
): PlaybookItemDetails {
  const body = `Hi {{firstName}},\n\n${message.paragraph}\n\n{{senderName}}`;
  return {kind, title, subject: message.subject, body, mediaUrl: message.mediaUrl ?? null};
}

export const SELLER_PLAYBOOKS: SeedPlaybook[] = [
  {
    name: 'Logistics first meeting',
    industry: 'Logistics',
    audience: 'personal',
    items: [
      buildItem('pitch', 'Dispatch pitch deck', {
        subject: 'Fewer late loads for {{org}}',
        paragraph:
          'Here are the eight slides I mentioned. Slide 4 shows how dispatchers spot a late load before the customer calls.',
        mediaUrl: 'https://decks.example/dispatch',
      }),
      buildItem('video', 'Two-minute demo', {
        subject: 'A two-minute look for {{org}}',
        paragraph:
          'Thanks for your time today. Here is the short demo of the dispatch board we talked about. The part on late loads starts at 0:45.',
        mediaUrl: 'https://video.example/dispatch',
      }),
      buildItem('datasheet', 'Integrations sheet', {
        subject: 'How we connect to your systems',
        paragraph:
          'This one-pager lists the transport and warehouse systems we connect to. Could you pass it to your IT lead?',
        mediaUrl: 'https://docs.example/integrations.pdf',
      }),
      buildItem('thankyou', 'Thanks for the depot tour', {
        subject: 'Thank you for the tour',
        paragraph:
          'Thank you for showing me round the depot. Watching the morning rush told me more than any call could.',
      }),
      buildItem('followup', 'Before peak season', {
        subject: 'Getting ahead of your peak',
        paragraph:
          'Is a trial before peak season still realistic for {{org}}? Set-up takes two weeks, so we would need to start this month.',
      }),
      buildItem('request', 'Pick a trial lane', {
        subject: 'Which lane should we try first?',
        paragraph:
          "Could you pick one lane for the trial and send me last month's on-time rate? I'll reply with a target and a start date.",
      }),
    ],
  },
  {
    name: 'Clinic outreach',
    industry: 'Healthcare',
    audience: 'personal',
    items: [
      buildItem('pitch', 'Clinic pitch deck', {
        subject: 'Sample pick-ups at {{org}}',
        paragraph:
          'This short deck shows how clinics track every lab pick-up without phoning the courier. Does that take time at your front desk too?',
        mediaUrl: 'https://decks.example/clinics',
      }),
      buildItem('video', 'Front desk walkthrough', {
        subject: 'What your front desk would see',
        paragraph:
          "Here is a pick-up booked and tracked in 90 seconds. I'd value an honest reaction from one of your receptionists.",
        mediaUrl: 'https://video.example/front-desk',
      }),
      buildItem('datasheet', 'Privacy summary', {
        subject: 'For your privacy lead',
        paragraph:
          'Here is the summary for your privacy lead. The short version: we track the box, and never see whose sample is inside.',
      }),
      buildItem('thankyou', 'Thanks for fitting me in', {
        subject: 'Thank you for fitting me in',
        paragraph:
          'Thank you for finding time between patients. Please pass on my thanks to the front desk team.',
      }),
    ],
  },
];

export const COMPANY_PLAYBOOKS: SeedPlaybook[] = [
  {
    name: 'Spring launch',
    industry: null,
    audience: 'all',
    items: [
      buildItem('pitch', 'Live arrival times', {
        subject: 'New from Brightline: live arrival times',
        paragraph:
          'Brightline now tells your customers when a delivery will arrive, to the quarter hour. These slides show what that could save {{org}} in calls.',
        mediaUrl: 'https://decks.example/spring',
      }),
      buildItem('video', 'Launch video', {
        subject: 'Live arrival times in one minute',
        paragraph:
          'This one-minute video follows a delivery from the dock to the door, as your customer would see it.',
        mediaUrl: 'https://video.example/spring',
      }),
      buildItem('datasheet', 'Plans and prices', {
        subject: 'Plans and prices',
        paragraph:
          "Here are the plans side by side. Tell me how many vehicles you run and I'll mark the one that fits.",
        mediaUrl: 'https://docs.example/plans.pdf',
      }),
      buildItem('thankyou', 'Thanks for joining the webinar', {
        subject: 'Thank you for joining us',
        paragraph:
          "Thank you for joining the launch webinar. If we didn't reach your question, reply here and I'll answer it.",
      }),
      buildItem('followup', 'Early access closes soon', {
        subject: 'Shall I hold a place for {{org}}?',
        paragraph: 'Early access closes at the end of the month. Shall I hold a place for {{org}}?',
      }),
    ],
  },
  {
    name: 'Security answers',
    industry: 'Financial services',
    audience: 'employees',
    items: [
      buildItem('video', 'Audit trail tour', {
        subject: 'A tour of the audit trail',
        paragraph:
          'This video shows how each handover of a secure delivery is signed for, and how your auditors can export the record.',
        mediaUrl: 'https://video.example/audit-trail',
      }),
      buildItem('datasheet', 'Security overview', {
        subject: 'For your security review',
        paragraph:
          'This overview covers encryption, access control and data retention. It answers most supplier questionnaires line by line.',
        mediaUrl: 'https://docs.example/security.pdf',
      }),
      buildItem('thankyou', 'Thanks for the review', {
        subject: 'Thank you for the careful review',
        paragraph:
          "Thank you for such a careful review. I'll send written answers to the open points this week.",
      }),
    ],
  },
  {
    name: 'Partner introductions',
    industry: null,
    audience: 'partners',
    items: [
      buildItem('pitch', 'Why we work with Brightline', {
        subject: 'A partner of ours that {{org}} should meet',
        paragraph:
          'At {{senderOrg}} we recommend Brightline to clients who run their own deliveries. This deck explains why.',
        mediaUrl: 'https://decks.example/partners',
      }),
      buildItem('request', 'Three-way call', {
        subject: '20 minutes with Brightline?',
        paragraph:
          "Could I set up 20 minutes with a Brightline specialist? Send me two times that suit you and I'll do the rest.",
      }),
    ],
  },
];
