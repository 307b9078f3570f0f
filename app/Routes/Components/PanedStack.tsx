import type { NavigationState } from '@react-navigation/native';
import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Frame, PaneOpenContext } from '@Contexts/PaneContext';
import { useIsWide } from '@Hooks/useIsWide';

import { frameOf } from '../screens';
import { useRouteStyles } from '../styles';
import Scene from './Scene';
import Sidebar from './Sidebar';

interface PanedStackProps {
  state: NavigationState;
  descriptors: Record<string, { options: { title?: string }; render(): ReactNode }>;
}

/**
 * Lays the stack out for browsers and tablets: one screen when narrow; sidebar, page, pane and
 * dialog when wide. The tree is the same at every width, so resizing keeps what is half typed.
 */
const PanedStack: FC<PanedStackProps> = ({ state, descriptors }) => {
  const styles = useRouteStyles();
  const { left, right } = useSafeAreaInsets();
  const wanted = state.routes.map(({ name }) => frameOf(name));
  const isWide = useIsWide() && wanted[state.index] !== 'alone';
  const frames = wanted.map((frame): Frame => (isWide && frame !== 'alone' ? frame : 'page'));

  const page = frames.lastIndexOf('page');
  const pane = frames.lastIndexOf('pane');
  const hasPane = pane > page;
  const hasDialog = frames[state.index] === 'dialog';

  return (
    <View style={[styles.window, { paddingLeft: left, paddingRight: right }]}>
      {isWide && <Sidebar state={state} isCovered={hasDialog} />}
      <PaneOpenContext value={hasPane}>
        {state.routes.map(({ key }, index) => (
          <Scene
            key={key}
            title={descriptors[key]?.options.title}
            frame={frames[index] ?? 'page'}
            isFirst={index === 0}
            isShown={index === page || index === state.index || (hasPane && index === pane)}
            isCovered={hasDialog && index !== state.index}
          >
            {descriptors[key]?.render()}
          </Scene>
        ))}
      </PaneOpenContext>
    </View>
  );
};

export default PanedStack;
