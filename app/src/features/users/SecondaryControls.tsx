import { type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/Layout.tsx';

interface SecondaryControlsProps {
  /** A wide list always shows the controls. */
  isWide: boolean;
  isInitiallyExpanded: boolean;
}

/** The filters and further buttons of a list's toolbar, which would fill half of a phone's screen. */
export function SecondaryControls({
  isWide,
  isInitiallyExpanded,
  children,
}: PropsWithChildren<SecondaryControlsProps>) {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (isWide) return children;
  return (
    <>
      <Row style={styles.line}>
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'filter-variant'}
          label={t(isExpanded ? 'users.hideFilters' : 'users.showFilters')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({ line: { width: '100%' } });
