export const PLAN_STATUS = {
  office: { label: 'Office', icon: 'business', tone: 'action' },
  remote: { label: 'Remote', icon: 'home', tone: 'success' },
  off: { label: 'Off', icon: 'sunny', tone: 'warning' },
};

const UNCONFIRMED = { label: 'Remote, unconfirmed', icon: 'home-outline', tone: 'neutral' };

export const lookOfPlan = (plan) => (plan.confirmed ? PLAN_STATUS[plan.status] : UNCONFIRMED);
