// Says what AI features send and to whom, and asks.
import { useStores } from '../../hooks/useStores.js';
import ConfirmSheet from '../kit/ConfirmSheet.js';
import IconDisc from '../kit/IconDisc.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';
import PrivacyPolicyLink from './PrivacyPolicyLink.js';

const pointsOf = (provider) => [
  {
    icon: 'paper-plane',
    title: 'What is sent',
    detail:
      'Your targets, division, plan, exercises and recent logs with their debriefs, plus what you type for the AI.',
  },
  {
    icon: 'server',
    title: 'Who gets it',
    detail: `Sledline’s server and ${provider ? `${provider}, ` : ''}the third-party AI provider that writes the answer.`,
  },
  {
    icon: 'lock-closed',
    title: 'What the provider never gets',
    detail: 'Your email address or your sign-in.',
  },
];

export default function AiConsentSheet({ visible, onAllow, onClose }) {
  const { disclosure } = useStores();
  return (
    <ConfirmSheet
      visible={visible}
      title="Share your training with AI?"
      message="Generated blocks and the coach need it. Everything else works without it, and you can switch it off in Settings."
      kind="primary"
      confirmLabel="Allow"
      cancelLabel="Not now"
      onConfirm={onAllow}
      onClose={onClose}
    >
      {pointsOf(disclosure.aiProvider).map(({ icon, title, detail }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconDisc icon={icon} size={36} />
          <Titled title={title} detail={detail} />
        </Row>
      ))}
      <PrivacyPolicyLink />
    </ConfirmSheet>
  );
}
