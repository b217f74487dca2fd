import { FormField, PageIntro, TradePicker } from '../../components/index.js';

const TradeStep = ({ control }) => (
  <>
    <PageIntro title="What’s your trade?">
      We’ll suggest items and prices that fit it.
    </PageIntro>
    <FormField control={control} name="trade" component={TradePicker} />
  </>
);

export default TradeStep;
