import { toggled } from '@school-pickup/core/lists';
import { useDispatch, useSelector } from 'react-redux';
import { Card, FieldLine, Section, SwitchRow } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';
import { widgetChildrenChosen } from '@/store/slices/profileSlice';

export function WidgetChildren() {
  const { t } = useText();
  const dispatch = useDispatch();
  const { children } = useSelector(selectFamily);
  const chosen = useSelector((state) => state.profile.widgetChildIds);
  const shown = children.map(({ id }) => id).filter((id) => chosen?.includes(id) ?? true);

  function toggle(id) {
    const next = toggled(shown, id);
    // "Everyone" also takes in a child who joins the account later.
    dispatch(widgetChildrenChosen(next.length === children.length ? null : next));
  }

  return (
    <Section title={t('widgetChildren.choose')}>
      <Card className="gap-2 py-2">
        {children.map(({ id, name }) => (
          <SwitchRow key={id} title={name} value={shown.includes(id)} onChange={() => toggle(id)} />
        ))}
      </Card>
      <FieldLine hint={t(shown.length ? 'widgetChildren.explanation' : 'widgetChildren.none')} />
    </Section>
  );
}
