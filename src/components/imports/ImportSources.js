// What can be imported, and the imports that can still be undone.
import { useState } from 'react';
import { RECEIPTS } from '../../domain/imports/undoImport.js';
import { useUndoImport } from '../../hooks/useImport.js';
import { useStoreState } from '../../hooks/useStores.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom, toDay } from '../../utils/days.js';
import AppText from '../kit/AppText.js';
import ConfirmSheet from '../kit/ConfirmSheet.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';
import SectionTitle from '../kit/SectionTitle.js';
import TextButton from '../kit/TextButton.js';

const SOURCES = [
  {
    icon: 'watch',
    tone: 'run',
    title: 'Your watch',
    detail: 'FIT, TCX or GPX files, or a zip of them from Garmin or Strava',
  },
  {
    icon: 'barbell',
    tone: 'strength',
    title: 'Strong or Hevy',
    detail: 'The CSV that the app exports from its settings',
  },
  { icon: 'archive', title: 'A Sledline backup', detail: 'The file from Export my data' },
];

export default function ImportSources() {
  const receipts = useStoreState('drafts', (drafts) => drafts.all.get(RECEIPTS)) ?? [];
  const today = useToday();
  const undo = useUndoImport();
  const [undoing, setUndoing] = useState(null);
  const stopAsking = () => setUndoing(null);

  return (
    <>
      <ListCard>
        {SOURCES.map((source, index) => (
          <ListRow key={source.title} divided={index > 0} {...source} />
        ))}
      </ListCard>
      <AppText variant="small" tone="secondary">
        Files are read on this device, and you see what they hold before anything is saved. No
        position is kept.
      </AppText>
      {receipts.length > 0 && (
        <>
          <SectionTitle small title="Recent imports" />
          <ListCard>
            {receipts.map((receipt, index) => (
              <ListRow
                key={receipt.id}
                divided={index > 0}
                title={receipt.title}
                detail={formatDayFrom(toDay(receipt.at), today)}
                trailing={
                  <TextButton
                    label="Undo"
                    spokenLabel={`Undo ${receipt.title}`}
                    onPress={() => setUndoing(receipt)}
                  />
                }
              />
            ))}
          </ListCard>
        </>
      )}
      <ConfirmSheet
        visible={Boolean(undoing)}
        title="Undo this import?"
        message="This removes what it added and takes back what it filled in. A log that you have edited since goes to Recently deleted."
        confirmLabel="Undo import"
        onConfirm={() => undo(undoing?.id).then(stopAsking)}
        onClose={stopAsking}
      />
    </>
  );
}
