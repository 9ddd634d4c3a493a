// The templates, filled in for this athlete and filtered by kind. `children` go above them.
import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { SESSION_TYPES } from '../../data/vocabulary.js';
import { useAthleteFacts } from '../../hooks/useGeneration.js';
import ChoiceChips from '../fields/ChoiceChips.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import SectionTitle from '../kit/SectionTitle.js';
import TemplateCard from './TemplateCard.js';

const KINDS = { ...SESSION_TYPES, test: 'Tests', simulation: 'Simulations' };
const kindsOf = ({ own, session: { type, purpose } }) => [
  'all',
  own && 'own',
  purpose === 'training' ? type : purpose,
];

export default function TemplateList({ templates, action, onAdd, onEdit, onDelete, children }) {
  const facts = useAthleteFacts();
  const [kind, setKind] = useState('all');
  const [openId, setOpenId] = useState(null);

  const kinds = { all: 'All', ...(templates[0].own && { own: 'Yours' }), ...KINDS };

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
        showsHorizontalScrollIndicator={false}
        style={styles.kinds}
        contentContainerStyle={styles.content}
      >
        <ChoiceChips
          wrap={false}
          label="Kind of template"
          choices={kinds}
          value={kind}
          onChange={setKind}
        />
      </ScrollView>
    </Column>
  );

  return (
    <FlatList
      data={templates.filter((template) => kindsOf(template).includes(kind))}
      initialNumToRender={6}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, styles.foot]}
      ListHeaderComponent={header}
      renderItem={({ item: { id, session, own } }) => (
        <TemplateCard
          session={session}
          open={id === openId}
          onToggle={() => setOpenId(id === openId ? null : id)}
          onAdd={() => onAdd(session)}
          onEdit={onEdit && (() => onEdit(id))}
          action={action}
          onDelete={own && onDelete && (() => onDelete(own))}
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
