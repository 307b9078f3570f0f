import { type FC, useState } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import StackScreen from '@Components/layout/StackScreen';
import { useColumn } from '@Components/layout/useColumn';
import { SCREEN_NAMES } from '@Constants/strings/common';

import Results from './Components/Results';
import SearchField from './Components/SearchField';
import { useFindings } from './hooks/useFindings';
import { useSearchStyles } from './styles';

const FieldAndResults: FC = () => {
  const [text, setText] = useState('');
  const findings = useFindings(text);
  const { query, caption, isComplete } = findings;
  return (
    <>
      <View style={useColumn()}>
        <SearchField text={text} onChange={setText} />
        <AppText
          role="status"
          aria-busy={query.length > 0 && !isComplete}
          variant="caption"
          quiet
          style={useSearchStyles().count}
        >
          {caption}
        </AppText>
      </View>
      <Results {...findings} />
    </>
  );
};

const Search: FC = () => (
  <StackScreen holdsList title={SCREEN_NAMES.search}>
    <FieldAndResults />
  </StackScreen>
);

export default Search;
