import type { FC } from 'react';

import AppText from '@Components/basics/AppText';
import ListRow from '@Components/basics/ListRow';
import { IMPORT } from '@Constants/strings/importTasks';
import type { DayOrderQuestion } from '@Rules/importing/dayOrder';
import type { DayOrder } from '@Rules/importing/writtenDates';
import { spellDay } from '@Utils/days';

const ORDERS: DayOrder[] = ['dayFirst', 'monthFirst'];

interface DateQuestionProps {
  question: DayOrderQuestion;
  onAnswer(order: DayOrder): void;
}

const DateQuestion: FC<DateQuestionProps> = ({ question, onAnswer }) => (
  <>
    <AppText variant="heading" headingLevel={2}>
      {IMPORT.whichDate(question.written)}
    </AppText>
    <AppText quiet>{IMPORT.whereDate(question.fileName, question.row)}</AppText>
    {ORDERS.map((order) => (
      <ListRow
        key={order}
        icon="calendar-outline"
        title={spellDay(question[order], 'D MMMM YYYY')}
        onPress={() => onAnswer(order)}
      />
    ))}
  </>
);

export default DateQuestion;
