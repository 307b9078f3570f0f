import type { GoalColor } from '@Types/entities';

export const SUBJECTS: readonly { name: string; color: GoalColor; titles: readonly string[] }[] = [
  {
    name: 'Study',
    color: 'blue',
    titles: ['Lecture notes', 'Problem set', 'Essay outline', 'Revise mechanics', 'Lab report'],
  },
  {
    name: 'Fitness',
    color: 'green',
    titles: ['Stretch', 'Interval run, 6 × 400 m', 'Swim 30 lengths', 'Core workout'],
  },
  {
    name: 'Reading',
    color: 'orange',
    titles: ['Finish the chapter', 'Return library books', 'Notes for book club'],
  },
  {
    name: 'Home',
    color: 'pink',
    titles: ['Water the plants', 'Groceries', 'Laundry', 'Pay the electricity bill'],
  },
  {
    name: 'Spanish',
    color: 'yellow',
    titles: ['Past tense drills', 'Listen to a podcast', 'Write a diary page'],
  },
  {
    name: 'Work',
    color: 'violet',
    titles: ['Weekly report', 'Review the draft', 'Plan next week', 'Answer the backlog'],
  },
  {
    name: 'Music',
    color: 'teal',
    titles: ['Scales, 15 minutes', 'Sight-reading', 'Record a take'],
  },
  { name: 'Family', color: 'red', titles: ['Call home', 'Plan the weekend', 'Sort the photos'] },
];
