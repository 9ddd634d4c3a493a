// The bar of tabs: the open one has a filled icon in the accent colour.
import { StyleSheet, View } from 'react-native';
import AppText from '../components/kit/AppText.js';
import Icon from '../components/kit/Icon.js';
import Tap from '../components/kit/Tap.js';
import { Routes } from '../constants/routes.js';
import { Colors, Spacing } from '../constants/theme.js';

const ICONS = {
  [Routes.Today]: 'today',
  [Routes.Plan]: 'calendar',
  [Routes.Chat]: 'chatbubbles',
  [Routes.Library]: 'barbell',
  [Routes.Progress]: 'stats-chart',
};

function Tab({ name, open, onPress }) {
  const tone = open ? 'accent' : 'secondary';
  return (
    <Tap role="tab" label={name} aria-selected={open} onPress={onPress} style={styles.tab}>
      <Icon name={open ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={tone} />
      <AppText
        variant="caption"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {name}
      </AppText>
    </Tap>
  );
}

export default function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => (
        <Tab
          key={name}
          name={name}
          open={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: Colors.surface,
    borderTopWidth: 1,
    borderTopColor: Colors.edge,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: Spacing.sm + 2 },
  // Tabs are equally wide until large text needs more.
  label: { minWidth: 56 },
});
