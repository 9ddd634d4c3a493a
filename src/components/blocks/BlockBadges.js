// A block's status, and how its generation stands when that is unfinished.
import { blockStatus } from '../../domain/blocks/status.js';
import { useGenStatus } from '../../hooks/useGeneration.js';
import { useToday } from '../../hooks/useToday.js';
import Badge from '../kit/Badge.js';
import Row from '../kit/Row.js';

const STATUSES = {
  upcoming: { label: 'Upcoming', tone: 'run' },
  active: { label: 'Active', tone: 'ahead' },
  finished: { label: 'Finished', tone: 'secondary' },
};

const UNFINISHED = {
  generating: { label: 'Generating', tone: 'accent', icon: 'sparkles' },
  partial: { label: 'Partial', tone: 'behind' },
  failed: { label: 'Failed', tone: 'error' },
};

export default function BlockBadges({ block }) {
  const generation = UNFINISHED[useGenStatus(block)];
  return (
    <Row gap="xs">
      <Badge {...STATUSES[blockStatus(block, useToday())]} />
      {generation && <Badge {...generation} />}
    </Row>
  );
}
