import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Badge, Box, Dialog, Wrap } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { setAccess } from '@/store/office/actions';
import { Failure } from './Answered';
import { LinkButtons, LinksOutcome, useLinks } from './Links';
import { Lines, RowButton, TableSection } from './Table';

const STATUS_TONES = { signedIn: 'success', waiting: 'warning', removed: 'danger' };

export const guardianColumn = (t) => ({
  title: t('officeChild.guardian'),
  width: '32%',
  cell: ({ name, email }) => <Lines main={name ?? email} under={[name && email]} />,
});

function AccessDialog({ child, guardian, onClose, onChanged }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const { accountId, name, email, removed = false } = guardian;
  const step = removed ? 'restore' : 'remove';
  const saving = useAction(async () => {
    await dispatch(setAccess({ childId: child.childId, accountId, allowed: removed }));
    await onChanged();
    onClose();
  });
  return (
    <Dialog
      danger={!removed}
      title={t(`officeChild.access.${step}.question`)}
      message={t(`officeChild.access.${step}.message`, {
        guardian: name ? `${name} (${email})` : email,
        child: child.name,
      })}
      confirmTitle={t(`officeChild.access.${step}.action`)}
      busy={saving.busy}
      onConfirm={saving.run}
      onCancel={onClose}
    >
      <Failure error={saving.error} />
    </Dialog>
  );
}

export function Guardians({ child, onChanged }) {
  const { t } = useText();
  const links = useLinks(child.schoolId, child.emailAvailable);
  const [asking, setAsking] = useState(null);
  const removed = child.removedGuardians.map((guardian) => ({ ...guardian, removed: true }));

  function status(guardian) {
    const name = guardian.removed ? 'removed' : guardian.signedIn ? 'signedIn' : 'waiting';
    return (
      <Box className="items-start">
        <Badge tone={STATUS_TONES[name]} title={t(`officeChild.status.${name}`)} />
      </Box>
    );
  }
  const actions = (guardian) => (
    <Wrap className="gap-x-3 gap-y-0">
      {!guardian.removed && <LinkButtons links={links} guardian={guardian} />}
      <RowButton
        title={t(guardian.removed ? 'officeChild.access.restore.action' : 'officeChild.access.remove.action')}
        about={guardian.email}
        onPress={() => setAsking(guardian)}
      />
    </Wrap>
  );
  return (
    <TableSection
      title={t('officeChild.guardians')}
      empty={t('officeChild.noGuardians')}
      rows={[...child.guardians, ...removed]}
      keyOf={({ accountId }) => accountId}
      columns={[
        guardianColumn(t),
        { title: t('officeChild.account'), width: '18%', cell: status },
        { title: t('office.action'), cell: actions },
      ]}
    >
      <LinksOutcome links={links} />
      {asking && <AccessDialog {...{ child, onChanged }} guardian={asking} onClose={() => setAsking(null)} />}
    </TableSection>
  );
}
