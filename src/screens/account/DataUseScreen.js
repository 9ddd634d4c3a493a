// How data is used, in plain words. It opens from sign-in and from Settings.
import PrivacyPolicyLink from '../../components/generation/PrivacyPolicyLink.js';
import AppText from '../../components/kit/AppText.js';
import Card from '../../components/kit/Card.js';
import IconDisc from '../../components/kit/IconDisc.js';
import Row from '../../components/kit/Row.js';
import Screen from '../../components/kit/Screen.js';

const TOPICS = [
  {
    icon: 'folder',
    title: 'What Sledline keeps',
    text: 'The name and email from your sign-in, and what you enter: targets, blocks, exercises, logs, debriefs and chat. There are no adverts and no tracking.',
  },
  {
    icon: 'lock-closed',
    title: 'Where it is kept',
    text: 'On this device, so that you can train offline, and in your own account on Google Firebase. It travels encrypted, and no other athlete can read it.',
  },
  {
    icon: 'sparkles',
    title: 'What the AI sees',
    text: 'Nothing until you allow it. Then a generated block or a chat sends your targets, plan, recent logs and debriefs to a third-party AI provider, never your email. You can withdraw this in Settings.',
  },
  {
    icon: 'trash',
    title: 'Taking it or deleting it',
    text: 'Settings exports everything as one file. A deleted log, session or block waits 30 days in Recently deleted, unless you delete it there. Deleting your account removes every record and your sign-in for good.',
  },
  {
    icon: 'medkit',
    title: 'Not medical advice',
    text: 'Plans and coaching are general guidance. Stop and get help if you have chest pain, feel faint or are hurt. Sledline is not affiliated with HYROX.',
  },
];

export default function DataUseScreen() {
  return (
    <Screen title="How your data is used">
      {TOPICS.map(({ icon, title, text }) => (
        <Card key={title} gap="sm">
          <Row gap="md">
            <IconDisc icon={icon} size={36} />
            <AppText role="heading" variant="heading" grow>
              {title}
            </AppText>
          </Row>
          <AppText variant="small" tone="secondary">
            {text}
          </AppText>
        </Card>
      ))}
      <PrivacyPolicyLink />
    </Screen>
  );
}
