import Building from 'lucide-react-native/icons/building';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design/Card';
import { IconTile } from '@/design/Icon';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useIsLargeText } from '@/design/textSpace';

const POINTS = [
  { name: 'tool', icon: NotebookText },
  { name: 'care', icon: Stethoscope },
  { name: 'independent', icon: Building },
] as const;

export function DisclaimerPoints(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Column>
      {POINTS.map(({ name, icon }) => (
        <Card key={name}>
          <Row align="flex-start">
            {!isLargeText && <IconTile icon={icon} />}
            <Column gap="xs" fills>
              <Text variant="heading">{t(`settings.disclaimer.${name}.title`)}</Text>
              <Text color="secondaryText">{t(`settings.disclaimer.${name}.description`)}</Text>
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
