import { describeRequest } from '@school-pickup/core/wording/describe';
import { useState } from 'react';
import { CallButton } from '@/components/plans/CallButton';
import { Box, Dialog, Text } from '@/components/ui';
import { inBrief, useChangeWording } from '@/hooks/useChangeWording';
import { useText } from '@/hooks/useText';
import { Answer, Question } from './Question';
import { WhoAndWhen } from './WhoAndWhen';

/** Days on which a request and the plan would not fit together, with the ways to mend that in the same send. */
export function Contradiction({ days, onAnswer }) {
  const { t, wording } = useText();
  const { about, asked } = useChangeWording();
  const [choosing, setChoosing] = useState(false);
  const { clashes, mends, others } = days[0].contradiction;
  const isChosen = (id) => days.every(({ contradiction }) => contradiction.answer === id);
  const mended = days.every(({ contradiction }) => contradiction.mend);
  const options = mends.filter(({ option }) => option);
  const chosenOption = options.find(({ id }) => isChosen(id));
  const planOf = (mend) => inBrief(asked(mend.changes).description);
  const titleOf = (request) => describeRequest(wording, request).title;

  const mendTitle = (mend) =>
    mend.requests
      ? t('review.remove', { request: mend.requests.map(titleOf).join('; ') })
      : t('review.mend.restore', { plan: planOf(mend) });

  function answer(id, title) {
    function choose() {
      setChoosing(false);
      onAnswer('contradiction', days, id);
    }
    return <Answer key={id} title={title} checked={isChosen(id)} onPress={choose} />;
  }

  return (
    <Question urgent settled={mended} title={t(mended ? 'review.mended' : 'review.contradiction')}>
      <WhoAndWhen days={days}>
        {!mended &&
          clashes.map(({ request, problem }) => (
            <Text key={titleOf(request)} className="text-gray-900">
              {wording.t('plan.about', { about: titleOf(request), sentence: wording.problem(problem) })}
            </Text>
          ))}
      </WhoAndWhen>
      <Box role="radiogroup" aria-label={about(days)} className="gap-2">
        {mends.filter(({ option }) => !option).map((mend) => answer(mend.id, mendTitle(mend)))}
        {options.length > 0 && (
          <Answer
            title={
              chosenOption ? t('review.mend.chosen', { plan: planOf(chosenOption) }) : t('review.mend.choose')
            }
            checked={Boolean(chosenOption)}
            onPress={() => setChoosing(true)}
          />
        )}
        {others.map((id) => answer(id, t(`review.mend.${id}`)))}
      </Box>
      {!mends.length && <CallButton school={days[0].school} />}
      {choosing && (
        <Dialog title={t('review.mend.choose')} onCancel={() => setChoosing(false)}>
          <Box role="radiogroup" aria-label={t('review.mend.choose')} className="gap-2">
            {options.map((mend) => answer(mend.id, planOf(mend)))}
          </Box>
        </Dialog>
      )}
    </Question>
  );
}
