import { FIXED_COLORS, RADIUS, SIZE } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

export const useRouteStyles = themedStyles((theme) => ({
  window: { flex: 1, flexDirection: 'row', overflow: 'hidden', backgroundColor: theme.background },
  scene: { outlineWidth: 0 },
  page: { flex: 1 },
  pane: { borderLeftWidth: 1, borderLeftColor: theme.line },
  dialog: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  dialogCard: { maxWidth: 520, minHeight: 200, maxHeight: '94%', overflow: 'hidden' },

  sidebar: { width: SIZE.sidebar, backgroundColor: theme.sidebar },
  sidebarContent: { flexGrow: 1, padding: 14 },
  brand: { flexWrap: 'wrap', paddingHorizontal: 6, paddingVertical: 10 },
  newTask: {
    marginTop: 8,
    marginBottom: 18,
    borderRadius: RADIUS.pill,
    boxShadow: FIXED_COLORS.accentGlow,
  },
  sidebarItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZE.target,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
  },
  currentSidebarItem: { backgroundColor: FIXED_COLORS.selection },
  sidebarBreak: { height: 24 },
  sidebarFoot: { marginTop: 'auto', paddingTop: 16, paddingLeft: 3, alignItems: 'flex-start' },

  shortcut: { gap: 4, minHeight: 32 },
  keyCap: {
    minWidth: 28,
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: 7,
    backgroundColor: theme.card,
  },

  tabs: { flex: 1, overflow: 'hidden' },
  // Scraps of the list would otherwise show through the notch around the +.
  bar: { backgroundColor: theme.background },
  barItem: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: SIZE.tabBar,
    borderRadius: RADIUS.card,
  },
  barFoot: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: FIXED_COLORS.tabBar,
  },
  plus: {
    width: SIZE.tabBar,
    height: SIZE.tabBar,
    top: -SIZE.tabBar / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.accent,
    boxShadow: FIXED_COLORS.accentGlow,
  },
}));
