import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countRemainingScans } from '@/core/pro/proFeatures';
import { Button } from '@/design/Button';
import { Row } from '@/design/layout';
import { Tag } from '@/design/Tag';
import { QueryContent } from '@/features/layout/QueryContent';
import { Screen } from '@/features/layout/Screen';
import { ProScreen } from '@/features/pro/ProScreen';
import { useEntitlementQuery } from '@/features/pro/useProAccess';

import { CameraPermissionPrompt } from './CameraPermissionPrompt';
import { useCameraPermission } from './useCameraPermission';
import { useScanner } from './useScanner';
import { Viewfinder } from './Viewfinder';

const SKELETON_HEIGHT = 520;

/** `remainingCount` is null when scans are unlimited. */
function BarcodeScanner({ remainingCount }: { remainingCount: number | null }): ReactElement {
  const { t } = useTranslation();
  const { query: permissionQuery, requestPermission } = useCameraPermission();
  const { isLookingUp, isSheetOpen, handleScan, openBarcodeEntry } = useScanner();

  return (
    <Screen title={t('scanner.title')}>
      <QueryContent query={permissionQuery} skeletonHeight={SKELETON_HEIGHT}>
        {(permission) =>
          permission === 'granted' ? (
            <Viewfinder isLookingUp={isLookingUp} isCovered={isSheetOpen} onScan={handleScan} />
          ) : (
            <CameraPermissionPrompt permission={permission} onRequest={requestPermission} />
          )
        }
      </QueryContent>
      {remainingCount !== null && (
        <Row justify="center">
          <Tag
            label={t('scanner.remaining', { count: remainingCount })}
            tone={remainingCount === 1 ? 'calories' : 'neutral'}
          />
        </Row>
      )}
      <Button
        label={t('scanner.typeBarcode')}
        icon={Keyboard}
        variant="tinted"
        isBusy={isLookingUp}
        onPress={openBarcodeEntry}
      />
    </Screen>
  );
}

/** Shows the Pro screen once the free scans are used. A purchase there reveals the scanner. */
export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const entitlementQuery = useEntitlementQuery();
  if (!entitlementQuery.isSuccess) {
    return (
      <Screen title={t('scanner.title')}>
        <QueryContent query={entitlementQuery} skeletonHeight={SKELETON_HEIGHT}>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }
  const remainingCount = countRemainingScans(entitlementQuery.data);
  if (remainingCount === 0) return <ProScreen offerVariant="scanLimit" />;
  return <BarcodeScanner remainingCount={remainingCount} />;
}
