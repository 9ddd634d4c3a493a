// A record of any kind in the Sync screen's lists, with a line on where it stands.
import { labelVersion } from '../../domain/sync/describe.js';
import { useLibrary, useRecord } from '../../hooks/useRecords.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Icon from '../kit/Icon.js';
import IconDisc from '../kit/IconDisc.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';

const ICONS = {
  profile: 'person',
  targets: 'flag',
  exercises: 'barbell',
  blocks: 'calendar',
  plannedSessions: 'clipboard',
  loggedSessions: 'create',
  chatMessages: 'chatbubble',
  replaced: 'git-compare',
  trash: 'trash',
};

export default function SyncRecordCard({ version, more, note, noteTone, onPress }) {
  const { kind, record } = version;
  const current = useRecord(kind, record.id);
  const library = useLibrary();
  const { title, detail: what } = labelVersion(version, { current, library });
  const detail = more ? `${what} · ${more}` : what;
  return (
    <Card label={`${title}, ${detail}. ${note}`} onPress={onPress}>
      <Row gap="md">
        <IconDisc icon={ICONS[kind] ?? 'document-text'} />
        <Titled title={title} detail={detail} numberOfLines={2}>
          <AppText variant="small" tone={noteTone}>
            {note}
          </AppText>
        </Titled>
        {onPress && <Icon name="chevron-forward" size={18} tone="secondary" />}
      </Row>
    </Card>
  );
}
