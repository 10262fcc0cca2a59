import { dotted } from '@hereabouts/domain/wording';
import { useRef } from 'react';
import { Callout } from '../../../component/common/Callout';
import { Row } from '../../../component/common/Layout';
import { TitledSection } from '../../../component/common/TitledSection';
import { useAdmission, useRollTable } from '../../hooks/useGate';
import { Page } from '../common/Page';
import { PassReader } from './PassReader';
import { PrintRoll } from './PrintRoll';
import { RollTable } from './RollTable';
import { Verdict } from './Verdict';

export function FrontDesk({ site, keyName, actions, children }) {
  const admission = useAdmission(site.id);
  const table = useRollTable(site.id);
  const top = useRef(null);

  function ask(about) {
    top.current.scrollIntoView({ block: 'nearest' });
    admission.mutate(about);
  }

  return (
    <Page
      eyebrow={dotted(site.name, keyName)}
      title="Reception"
      actions={
        <>
          <PrintRoll site={site} />
          {actions}
        </>
      }
    >
      {children}
      <Callout
        tone="warning"
        message={site.closedToday && `${site.name} is closed today (${site.closedToday}).`}
      />
      {site.entryMode === 'none' && (
        <Callout
          tone="action"
          message={`${site.name} doesn't use entry passes. Admit people by name.`}
        />
      )}
      <Row ref={top} wrap gap={14} align="stretch">
        <Verdict admission={admission} />
        <PassReader onPass={(token) => ask({ token })} onStrayScan={table.reset} />
      </Row>
      <TitledSection title="Expected today">
        <RollTable site={site} table={table} onAdmit={(userId) => ask({ userId })} />
      </TitledSection>
    </Page>
  );
}
