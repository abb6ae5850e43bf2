import { CHEMOTHERAPY_LOGIN, EXPIRED_LOGIN, SURGERY_LOGIN, type DemoLogin } from './demoLogins';

export interface DemoMessage {
  author: DemoLogin;
  ageHours: number;
  body: string;
}

export const DEMO_POSTS: (DemoMessage & { groupId: string; comments: DemoMessage[] })[] = [
  {
    groupId: 'newly-diagnosed',
    author: SURGERY_LOGIN,
    ageHours: 500,
    body: 'How do you remember anything from appointments? I nod along, and it has all gone by the car park.',
    comments: [
      { author: EXPIRED_LOGIN, ageHours: 496, body: 'I take my brother. He writes, I listen.' },
      {
        author: CHEMOTHERAPY_LOGIN,
        ageHours: 480,
        body: 'I note questions as they come to me and read them out. Nobody has ever minded.',
      },
    ],
  },
  {
    groupId: 'antihormonal-therapy',
    author: EXPIRED_LOGIN,
    ageHours: 220,
    body: 'Two thin blankets instead of one duvet, and a spare T-shirt by the bed. I still wake up hot, but I get back to sleep sooner.',
    comments: [],
  },
  {
    groupId: 'food-and-movement',
    author: CHEMOTHERAPY_LOGIN,
    ageHours: 130,
    body: 'Walked to the postbox and back today. Last week the stairs were enough, so I am quietly pleased.',
    comments: [
      { author: EXPIRED_LOGIN, ageHours: 126, body: 'Mine was the bench at the end of our road. Well done.' },
    ],
  },
  {
    groupId: 'surgery',
    author: SURGERY_LOGIN,
    ageHours: 28,
    body: 'One week since my operation. Best things I packed: a shirt that buttons at the front, and a small cushion for the journey home.',
    comments: [
      {
        author: CHEMOTHERAPY_LOGIN,
        ageHours: 22,
        body: 'Mine comes after chemo, so I am saving this. Hope you are being looked after.',
      },
    ],
  },
  {
    groupId: 'chemotherapy',
    author: CHEMOTHERAPY_LOGIN,
    ageHours: 18,
    body: 'Cycle four is coming up. I cannot concentrate on a book in the chair any more. How do you pass the time?',
    comments: [
      {
        author: SURGERY_LOGIN,
        ageHours: 15,
        body: 'On the ward I listened to stories I already knew, so it did not matter when I dozed off.',
      },
    ],
  },
];
