// A Doubles partner's name, and whichever of their times are known.
import { SPLIT_METRICS } from '../../domain/race/curves.js';
import { describeStandard } from '../../domain/race/standards.js';
import { judgePartnerTime, PARTNER_TIMES } from '../../domain/raceDay/partnerForm.js';
import { useProfile } from '../../hooks/useRecords.js';
import { countOf } from '../../utils/words.js';
import Segments from '../fields/Segments.js';
import TextField from '../fields/TextField.js';
import FoldCard from '../kit/FoldCard.js';
import JudgedTimeField from './JudgedTimeField.js';

const KINDS = { fresh: 'Fresh', raceDay: 'In a singles race' };

export default function PartnerFields({ form, change, nameError, faultyTime }) {
  const profile = useProfile();
  const known = SPLIT_METRICS.filter((metric) => form.times[metric]).length;
  const isSplitFaulty = SPLIT_METRICS.includes(faultyTime);
  const fieldOf = (key, { metric = key, detail }) => (
    <JudgedTimeField
      key={key}
      {...{ metric, detail }}
      title={PARTNER_TIMES[key]}
      text={form.times[key]}
      refused={key === faultyTime}
      judge={() => judgePartnerTime(key, { text: form.times[key], division: profile.division })}
      onChange={(text) => change(({ times }) => ({ times: { ...times, [key]: text } }))}
    />
  );

  return (
    <>
      <FoldCard
        title="Your partner"
        detail="A name is enough. It is kept in your account."
        wanted={!profile.partner}
        invalid={Boolean(nameError || (faultyTime && !isSplitFaulty))}
      >
        <TextField
          label="Partner’s name"
          autoCapitalize="words"
          autoComplete="off"
          value={form.name}
          error={nameError}
          onChange={(name) => change({ name })}
        />
        {fieldOf('fiveK', { metric: 'run1k', detail: 'A recent best' })}
        {fieldOf('raceTotal', { detail: 'At your loads' })}
      </FoldCard>
      <FoldCard
        title="Their station times"
        detail={known ? `${countOf(known, 'time')} known` : 'Any that you know'}
        invalid={isSplitFaulty}
      >
        <Segments
          inset
          label="Timed alone"
          choices={KINDS}
          value={form.kind}
          onChange={(kind) => change({ kind })}
        />
        {SPLIT_METRICS.map((metric) =>
          fieldOf(metric, { detail: describeStandard(metric, profile) }),
        )}
      </FoldCard>
    </>
  );
}
