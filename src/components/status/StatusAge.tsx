import { useTranslation } from 'react-i18next';
import type { StatusBoard } from '../../core/status/types';
import { fetchedTime } from '../../wording/statusText';
import { Notice } from '../Notice';

/** Says so when the status is old or missing. */
export function StatusAge({
  board,
  isFetching,
}: {
  board: StatusBoard | null;
  isFetching: boolean;
}) {
  const { t } = useTranslation();
  if (!board)
    return <Notice text={t(isFetching ? 'status.checking' : 'status.unavailableOffline')} />;
  if (board.isCurrent) return null;
  return <Notice text={t('status.showingFrom', { time: fetchedTime(board) })} />;
}
