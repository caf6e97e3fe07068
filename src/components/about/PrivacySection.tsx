import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { useTranslate } from '@/hooks/useTranslate';

import { AboutItem } from './AboutItem';
import { AboutSection } from './AboutSection';

const TOPICS = [
  { name: 'account', icon: 'eye-off' },
  { name: 'device', icon: 'lock-closed' },
  { name: 'updates', icon: 'cloud-download' },
  { name: 'tiles', icon: 'map' },
] as const;

export function PrivacySection(): ReactElement {
  const t = useTranslate();
  return (
    <AboutSection title={t('privacy.title')}>
      {TOPICS.map(({ name, icon }) => (
        <AboutItem
          key={name}
          illustration={<IconTile icon={icon} tone="accent" />}
          title={t(`privacy.${name}.title`)}
          text={t(`privacy.${name}.text`)}
        />
      ))}
    </AboutSection>
  );
}
