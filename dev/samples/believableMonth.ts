import type { StampedRecord } from '@Types/records';
import type { Day } from '@Types/time';
import { addDays, daysFromTo } from '@Utils/days';

import { createSampler } from './sampler';
import { SUBJECTS } from './subjects';

/** A student's last five weeks, a half-done today, and a few days planned ahead. */
export const believableMonth = (today: Day): StampedRecord[] => {
  const sample = createSampler(7, today);
  const first = addDays(today, -35);
  const yesterday = addDays(today, -1);
  const goals = SUBJECTS.slice(0, 5).map(({ titles, ...goal }) => ({
    goalId: sample.goal(goal).id,
    titles,
  }));
  const [study = '', fitness = '', reading = '', home = '', spanish = ''] = goals.map(
    ({ goalId }) => goalId,
  );

  for (const date of daysFromTo(first, addDays(today, 5)).filter((day) => day !== today)) {
    for (const { goalId, titles } of goals.filter(() => sample.chance(0.45))) {
      for (const title of titles.filter(() => sample.chance(0.4))) {
        const done = date < today && sample.chance(0.85);
        const task = sample.task({
          goalId,
          title,
          date,
          done,
          missedOn: done || date > today ? null : date,
        });
        if (done && goalId !== home && sample.chance(0.4))
          sample.session(task, sample.pick([15, 25, 30, 45, 50]));
      }
    }
  }

  const flashcards = sample.routine({
    goalId: study,
    title: 'Flashcards, 40 terms',
    startDate: first,
  });
  const pages = sample.routine({
    goalId: reading,
    title: '20 pages before bed',
    startDate: first,
    reminderTime: '22:30',
  });
  const gym = sample.routine({ goalId: fitness, title: 'Gym', startDate: first, weekdays: [1, 4] });
  sample.keepUp(flashcards, yesterday, 0.9);
  sample.keepUp(pages, yesterday, 0.8);
  sample.keepUp(gym, yesterday, 0.9);

  const memo = 'Closed book, 90 minutes. Mark it tomorrow.';
  sample.task({
    goalId: study,
    title: 'Past paper, part B',
    date: today,
    reminderAt: `${today}T19:00`,
    memo,
  });
  sample.session(
    sample.task({ goalId: study, title: 'Chapter 7 problems', date: today, done: true }),
    52,
  );
  sample.session(sample.task({ goalId: fitness, title: 'Run 5 km', date: today, done: true }), 31);
  sample.task({ goalId: home, title: 'Take out the recycling', date: yesterday });
  sample.task({ goalId: spanish, title: 'Learn the numbers', date: addDays(today, -2) });

  sample.task({ goalId: study, title: 'Ask about the reading list', date: null });
  sample.task({ goalId: fitness, title: 'Try the hill route', date: null });
  sample.task({ goalId: spanish, title: 'Find a tandem partner', date: null });
  sample.task({ goalId: home, title: 'Book the dentist', date: null });

  sample.dDay({ title: 'Final exam', targetDate: addDays(today, 12), pinned: true });
  sample.dDay({ title: 'Half marathon', targetDate: addDays(today, 46), pinned: true });
  sample.dDay({ title: 'New flat', targetDate: addDays(today, -100), pinned: true });
  return sample.records;
};
