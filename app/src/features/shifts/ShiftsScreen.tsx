import { useTranslate } from '../../i18n/use-translate.ts';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { ShiftDetailView } from './ShiftDetailView.tsx';
import { ShiftList } from './ShiftList.tsx';

export function ShiftsScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath="/shifts"
      listTitle={t('navigation.shifts')}
      detailTitle={t('common.shift')}
      list={<ShiftList />}
      renderDetail={(id) => <ShiftDetailView id={id} />}
    />
  );
}
