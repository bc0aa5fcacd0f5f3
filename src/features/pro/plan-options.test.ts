import { listPlanOptions } from './plan-options';

const OFFERS = {
  monthly: { price: '€8,99', trialDayCount: 7 },
  lifetime: { price: '€129,00', trialDayCount: 0 },
};

it("offers the trial with the store's price", () => {
  const [monthly] = listPlanOptions(OFFERS, { isPro: false, hasUsedTrial: false });

  expect(monthly.subtitle).toBe('7 days free, then €8,99 a month');
});

it('offers no second trial', () => {
  const [monthly] = listPlanOptions(OFFERS, { isPro: false, hasUsedTrial: true });

  expect(monthly.actionLabel).toBe('Subscribe');
});

it('offers a subscriber only the lifetime plan', () => {
  const options = listPlanOptions(OFFERS, { isPro: true, hasUsedTrial: true });

  expect(options.map(({ plan }) => plan)).toEqual(['lifetime']);
});
