import { useTranslation } from 'react-i18next';
import { useReplayStore } from '../store/useReplayStore';
import { useWording } from './useWording';

/** Names the open session, if there is one. */
export function useSessionTitle(): { title: string; subtitle: string } | null {
  const { t } = useTranslation();
  const wording = useWording();
  const header = useReplayStore(({ source }) => source?.header);
  const season = useReplayStore(({ source }) => source?.season);
  if (!header) return null;
  return {
    title: wording.meetingName(header.meetingName),
    subtitle: `${wording.sessionName(header.name)} · ${season === 'demo' ? t('demo') : season}`,
  };
}
