import type { FC } from 'react';

import AppText from './AppText';
import Card from './Card';

interface ParagraphsProps {
  paragraphs: readonly { heading: string; body: string }[];
}

const Paragraphs: FC<ParagraphsProps> = ({ paragraphs }) =>
  paragraphs.map(({ heading, body }) => (
    <Card key={heading}>
      <AppText variant="strong" headingLevel={2}>
        {heading}
      </AppText>
      <AppText variant="label" quiet>
        {body}
      </AppText>
    </Card>
  ));

export default Paragraphs;
