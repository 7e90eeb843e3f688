import { useLocalSearchParams } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslate } from '../i18n/use-translate.ts';
import { Button, type ButtonProps, ButtonRow } from './Button.tsx';
import { SearchFilter } from './inputs/Filters.tsx';
import { Column, Row } from './Layout.tsx';
import { useIsAtLeast } from './theme.ts';
import { useHasLargeText } from './use-has-large-text.ts';
import { useUrlFilters } from './use-url-filters.ts';

interface ListToolbarProps {
  /** The URL parameters that the children set. */
  filterNames: readonly string[];
  /** The control that is always shown. The default is a search field. */
  leading?: ReactNode;
  addAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Buttons such as Import and Export. */
  secondaryActions?: ReactNode;
}

const MAX_SINGLE_ROW_FILTER_COUNT = 3;

/** The children are filters. A narrow list shows them and the secondary actions on request. */
export function ListToolbar(props: PropsWithChildren<ListToolbarProps>) {
  const { filterNames, leading = <SearchFilter />, addAction, secondaryActions, children } = props;
  const t = useTranslate();
  const { id: selectedId } = useLocalSearchParams<{ id?: string }>();
  const hasLargeText = useHasLargeText();
  const isWide = useIsAtLeast('desktop') && selectedId === undefined && !hasLargeText;
  const { isFiltered, setFilters } = useUrlFilters(...filterNames);
  const [isExpanded, setIsExpanded] = useState(false);

  const clearFilters = () => setFilters(Object.fromEntries(filterNames.map((name) => [name, null])));
  const clearButton = isFiltered && (
    <Button
      variant="text"
      icon="filter-remove-outline"
      isLabelHidden={isWide}
      label={t('common.clearFilters')}
      onPress={clearFilters}
    />
  );
  const addButton = addAction && <Button variant="primary" icon="plus" isLabelHidden={!isWide} {...addAction} />;

  if (isWide) {
    const isSingleRow = filterNames.length <= MAX_SINGLE_ROW_FILTER_COUNT;
    const filters = (
      <>
        {children}
        {clearButton}
      </>
    );
    return (
      <Column gap="sm">
        <Row align="flex-start">
          <Row fill wrap>
            {leading}
            {isSingleRow && filters}
          </Row>
          {secondaryActions}
          {addButton}
        </Row>
        {!isSingleRow && <Row wrap>{filters}</Row>}
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <Row>
        {leading}
        <Button
          variant={isFiltered ? 'selected' : 'secondary'}
          icon={isExpanded ? 'chevron-up' : 'tune-variant'}
          label={t('common.filtersAndActions')}
          isLabelHidden
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {addButton}
      </Row>
      {isExpanded && children ? <Row wrap>{children}</Row> : null}
      {clearButton}
      {isExpanded && secondaryActions ? <ButtonRow>{secondaryActions}</ButtonRow> : null}
    </Column>
  );
}
