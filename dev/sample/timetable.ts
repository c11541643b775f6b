import type { Level } from '../../domain/model/requests';
import type { SampleId } from './people';

export const STUDIOS = {
  juniper: { name: 'Juniper Movement', address: '214 Alder Street', door_code: '4821#', group: 'team' },
  loft: { name: 'Juniper Loft', address: '9 Foundry Lane, 3rd floor', door_code: '0042#', group: 'team' },
  boathouse: {
    name: 'The Boathouse',
    address: '1 Mill Pond Road',
    door_code: 'Lockbox 7315',
    group: 'circle',
  },
} as const;

export interface WeeklyClass {
  teacher: SampleId;
  studio: keyof typeof STUDIOS;
  /** Its next occurrence, in days from today, so that the coming week looks the same on any weekday. */
  inDays: number;
  time: string;
  /** Who has covered it in past months, in turn. */
  substitutes: SampleId[];
  details: {
    title: string;
    format: string;
    duration_min: number;
    level: Level;
    expected_attendance: number;
    pay_minor: number;
    music?: string;
    mat_orientation?: string;
    regulars_notes?: string;
    notes?: string;
  };
}

export const CLASSES = {
  pilates: {
    teacher: 'dana',
    studio: 'juniper',
    inDays: 1,
    time: '18:00',
    substitutes: ['maya', 'theo'],
    details: {
      title: 'Mat Pilates',
      format: 'Pilates',
      duration_min: 50,
      level: 'intermediate',
      expected_attendance: 14,
      pay_minor: 5000,
      music: 'Low instrumental. The tablet is in the top drawer.',
      mat_orientation: 'Two rows, heads to the mirror',
      regulars_notes: 'Helen is 24 weeks pregnant: no lying face down. Tom has a stiff left shoulder.',
      notes: 'Rings and balls are in the bench by the window.',
    },
  },
  vinyasa: {
    teacher: 'maya',
    studio: 'juniper',
    inDays: 2,
    time: '06:30',
    substitutes: ['theo', 'priya', 'marcus'],
    details: {
      title: 'Sunrise Vinyasa',
      format: 'Yoga',
      duration_min: 60,
      level: 'all',
      expected_attendance: 18,
      pay_minor: 4500,
      music: 'Slow build, silence for savasana',
      mat_orientation: 'Facing the windows',
      regulars_notes: 'Joan had a knee replaced in spring and needs two blocks.',
    },
  },
  yin: {
    teacher: 'maya',
    studio: 'boathouse',
    inDays: 4,
    time: '19:15',
    substitutes: ['priya', 'theo'],
    details: {
      title: 'Candlelit Yin',
      format: 'Yoga',
      duration_min: 75,
      level: 'beginner',
      expected_attendance: 12,
      pay_minor: 5500,
      music: 'Ambient, no vocals',
      mat_orientation: 'A circle, heads to the centre',
      notes: 'Battery candles only. Lock the side gate when you leave.',
    },
  },
  power: {
    teacher: 'marcus',
    studio: 'loft',
    inDays: 1,
    time: '12:15',
    substitutes: ['theo', 'maya'],
    details: {
      title: 'Lunchtime Power Yoga',
      format: 'Yoga',
      duration_min: 45,
      level: 'advanced',
      expected_attendance: 22,
      pay_minor: 6000,
      music: 'Upbeat. Pair with “Loft Speaker”.',
      mat_orientation: 'Three staggered rows',
      notes: 'Finish on time: most go straight back to work.',
    },
  },
  slow: {
    teacher: 'priya',
    studio: 'boathouse',
    inDays: 3,
    time: '09:30',
    substitutes: ['maya'],
    details: {
      title: 'Slow Flow',
      format: 'Yoga',
      duration_min: 60,
      level: 'beginner',
      expected_attendance: 10,
      pay_minor: 4500,
      mat_orientation: 'Facing the water',
      regulars_notes: 'Walter is hard of hearing and likes the front row.',
    },
  },
  barre: {
    teacher: 'lucia',
    studio: 'loft',
    inDays: 5,
    time: '17:30',
    substitutes: ['theo', 'dana'],
    details: {
      title: 'Barre Sculpt',
      format: 'Barre',
      duration_min: 55,
      level: 'all',
      expected_attendance: 16,
      pay_minor: 4800,
      music: 'Pop at about 126 bpm',
    },
  },
  core: {
    teacher: 'maya',
    studio: 'loft',
    inDays: 6,
    time: '08:00',
    substitutes: ['dana', 'theo'],
    details: {
      title: 'Core and Restore',
      format: 'Pilates',
      duration_min: 45,
      level: 'all',
      expected_attendance: 9,
      pay_minor: 4000,
    },
  },
  breath: {
    teacher: 'maya',
    studio: 'boathouse',
    inDays: 1,
    time: '10:00',
    substitutes: ['priya'],
    details: {
      title: 'Breath and Stillness',
      format: 'Meditation',
      duration_min: 30,
      level: 'all',
      expected_attendance: 8,
      pay_minor: 3000,
      mat_orientation: 'Cushions in a half circle',
    },
  },
} satisfies Record<string, WeeklyClass>;
