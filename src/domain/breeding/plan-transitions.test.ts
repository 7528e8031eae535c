import { PLAN_STATUSES } from './plan-status';
import { deliverPlan, transitionPlan } from './plan-transitions';

const ALLOWED_TRANSITIONS = [
  ['planned', 'mated'],
  ['planned', 'failed'],
  ['planned', 'cancelled'],
  ['mated', 'pregnant'],
  ['mated', 'failed'],
  ['mated', 'cancelled'],
  ['pregnant', 'failed'],
  ['pregnant', 'cancelled'],
];
const REFUSED_TRANSITIONS = PLAN_STATUSES.flatMap((from) => PLAN_STATUSES.map((to) => [from, to])).filter(
  (transition) => !ALLOWED_TRANSITIONS.some((allowed) => allowed.join() === transition.join()),
);

test.each(ALLOWED_TRANSITIONS)('transitionPlan allows %s to %s', (status, nextStatus) => {
  expect(transitionPlan({ status }, nextStatus).status).toBe(nextStatus);
});

test.each(REFUSED_TRANSITIONS)('transitionPlan refuses %s to %s', (status, nextStatus) => {
  expect(() => transitionPlan({ status }, nextStatus)).toThrow('invalidPlanTransition');
});

test.each(['mated', 'pregnant', 'delivered'])('deliverPlan accepts a %s plan without a litter', (status) => {
  expect(deliverPlan({ status, litterId: null }).status).toBe('delivered');
});

test.each(['planned', 'failed', 'cancelled'])('deliverPlan refuses a %s plan', (status) => {
  expect(() => deliverPlan({ status, litterId: null })).toThrow('invalidPlanTransition');
});
