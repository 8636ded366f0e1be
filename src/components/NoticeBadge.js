import { Badge } from './Badge';

const NOTICE_STYLES = {
  overdue: { tone: 'danger', icon: 'alert-circle-outline' },
  dueSoon: { tone: 'warning', icon: 'clock-outline' },
  lateRefund: { tone: 'warning', icon: 'timer-sand' },
  shortRefund: { tone: 'danger', icon: 'cash-minus' },
};

/** Shows a result of `getAttentionNotice`. */
export function NoticeBadge({ type, text }) {
  return <Badge text={text} {...NOTICE_STYLES[type]} />;
}
