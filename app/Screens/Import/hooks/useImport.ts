import { useState } from 'react';

import type { NoticeProps } from '@Components/basics/Notice';
import { IMPORT } from '@Constants/strings/importTasks';
import { usePlanner } from '@Contexts/PlannerProvider';
import { type Progress, useLongWork } from '@Hooks/useLongWork';
import type { DayOrderQuestion } from '@Rules/importing/dayOrder';
import type { DayOrder } from '@Rules/importing/writtenDates';
import { attempt } from '@Services/feedback';
import {
  applyImport,
  chooseImportFiles,
  type ChosenFiles,
  type ImportPreview,
  type ImportResult,
  previewImport,
} from '@Services/importing/importTasks';
import type { ReportProgress } from '@Utils/pacing';

/** What the screen shows. All are absent before a file is chosen. */
interface Stage {
  notice?: NoticeProps;
  question?: DayOrderQuestion & { answer(order: DayOrder): void };
  preview?: ImportPreview;
  undo?(): void;
}

interface ImportFlow extends Stage {
  progress: Progress | null;
  choose(): void;
  apply(preview: ImportPreview): void;
}

export const useImport = (): ImportFlow => {
  const planner = usePlanner();
  const [stage, setStage] = useState<Stage>({});
  const [progress, run] = useLongWork();

  const read = (work: (report: ReportProgress) => Promise<Stage>): Promise<void> =>
    run(IMPORT.reading, (report) =>
      work(report).then(setStage, () =>
        setStage({ notice: { message: IMPORT.unreadable, isProblem: true } }),
      ),
    );

  const ask = (chosen: ChosenFiles, question: DayOrderQuestion): Stage => ({
    question: {
      ...question,
      answer: (order) =>
        read(async (report) => ({ preview: await previewImport(planner, chosen, order, report) })),
    },
  });

  const choose = (): Promise<void> =>
    read(async (report) => {
      const choice = await chooseImportFiles(planner, report);
      if (choice.outcome === 'cancelled') return stage;
      if (choice.outcome === 'refused')
        return { notice: { message: choice.message, isProblem: true } };
      if (choice.question) return ask(choice, choice.question);
      return { preview: await previewImport(planner, choice, undefined, report) };
    });

  const undo = (result: ImportResult): Promise<void> =>
    run(IMPORT.undoing, async (report) => {
      if (await attempt(() => result.undo(report)))
        setStage({ notice: { message: IMPORT.undone } });
    });

  const apply = (preview: ImportPreview): Promise<void> =>
    run(IMPORT.importing, async (report) => {
      const result = await applyImport(planner, preview, report);
      const isProblem = result.outcome === 'interrupted';
      const message = IMPORT[result.outcome](
        IMPORT.toAdd(result.added.tasks, result.added.routines),
      );
      setStage({
        notice: { message, isProblem },
        preview: isProblem ? preview : undefined,
        undo: () => undo(result),
      });
    });

  return { ...stage, progress, choose, apply };
};
