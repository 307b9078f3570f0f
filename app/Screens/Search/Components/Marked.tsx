import type { FC } from 'react';
import { Text } from 'react-native';

import { useTone } from '@Contexts/ToneProvider';
import { markedPieces, type Query } from '@Rules/search';

import { useSearchStyles } from '../styles';

/** Goes inside a text, and highlights what the query matched. */
const Marked: FC<{ text: string; query: Query }> = ({ text, query }) => {
  const style = [useSearchStyles().match, { backgroundColor: useTone().track }];
  return markedPieces(text, query).map((piece, index) =>
    piece.isMatch ? (
      <Text key={index} style={style}>
        {piece.text}
      </Text>
    ) : (
      piece.text
    ),
  );
};

export default Marked;
