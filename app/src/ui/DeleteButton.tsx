import { useTranslate } from '../i18n/use-translate.ts';
import { Button, type ButtonProps } from './Button.tsx';

export function DeleteButton(props: Pick<ButtonProps, 'isBusy' | 'onPress'>) {
  const t = useTranslate();
  return <Button variant="danger" icon="trash-can-outline" label={t('common.delete')} {...props} />;
}
