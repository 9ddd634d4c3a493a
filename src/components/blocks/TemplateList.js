// The templates, filled in for this athlete and filtered by kind. `children` go above them.
import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { TEMPLATES } from '../../data/templates.js';
import { SESSION_TYPES } from '../../data/vocabulary.js';
import { sessionFromTemplate } from '../../domain/blocks/templates.js';
import { useAthleteFacts } from '../../hooks/useGeneration.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import AppText from '../kit/AppText.js';
import Chip from '../kit/Chip.js';
import Column from '../kit/Column.js';
import SectionTitle from '../kit/SectionTitle.js';
import TemplateCard from './TemplateCard.js';

const KINDS = { all: 'All', ...SESSION_TYPES, test: 'Tests', simulation: 'Simulations' };
const kindOf = ({ type, purpose }) => (purpose === 'training' ? type : purpose);

export default function TemplateList({ onAdd, onEdit, children }) {
  const facts = useAthleteFacts();
  const itemFormat = useItemFormat();
  const [kind, setKind] = useState('all');
  const [openId, setOpenId] = useState(null);

  const templates = [...TEMPLATES.keys()].map((id) => ({
    id,
    session: sessionFromTemplate(id, { facts, ...itemFormat }),
  }));

  const header = (
    <Column gap="sm">
      {children}
      <Column gap="xs">
        <SectionTitle small title="Templates" />
        <AppText variant="caption" tone="secondary">
          {facts.paces
            ? 'At your paces and loads. Tap one to open it.'
            : 'At your division’s loads. Runs go by effort until you time a kilometre.'}
        </AppText>
      </Column>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Kind of template"
        showsHorizontalScrollIndicator={false}
        style={styles.kinds}
        contentContainerStyle={styles.content}
      >
        {Object.entries(KINDS).map(([choice, label]) => (
          <Chip
            key={choice}
            label={label}
            selected={choice === kind}
            onPress={() => setKind(choice)}
          />
        ))}
      </ScrollView>
    </Column>
  );

  return (
    <FlatList
      data={templates.filter(({ session }) => kind === 'all' || kindOf(session) === kind)}
      initialNumToRender={6}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, styles.foot]}
      ListHeaderComponent={header}
      renderItem={({ item: { id, session } }) => (
        <TemplateCard
          session={session}
          open={id === openId}
          onToggle={() => setOpenId(id === openId ? null : id)}
          onAdd={() => onAdd(session)}
          onEdit={() => onEdit(id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.sm, paddingHorizontal: Spacing.gutter },
  foot: { paddingBottom: Spacing.lg },
  kinds: { marginHorizontal: -Spacing.gutter },
});
