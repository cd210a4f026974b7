import { useTranslation } from 'react-i18next';

import { CheckItem } from '@/components/connection/check-item';
import { NextStepCard } from '@/components/connection/next-step-card';
import { ShareReportItem } from '@/components/connection/share-report-item';
import { Group } from '@/components/group';
import { ScrollPage } from '@/components/scroll-page';
import { CHECK_IDS } from '@/diagnostics/checks';
import { useConnectionChecks } from '@/diagnostics/diagnostics-provider';

export default function ConnectionHelpRoute() {
  const { t } = useTranslation();
  const { findings, nextStep } = useConnectionChecks();

  return (
    <ScrollPage title={t('connection.help.title')} navigation="back">
      <NextStepCard nextStep={nextStep} />
      <Group title={t('connection.help.checks')}>
        {CHECK_IDS.map((checkId) => (
          <CheckItem key={checkId} checkId={checkId} findings={findings} />
        ))}
      </Group>
      <Group>
        <ShareReportItem disabled={nextStep === null} />
      </Group>
    </ScrollPage>
  );
}
