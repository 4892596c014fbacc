import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sun from 'lucide-react-native/icons/sun';
import type {TaskKind} from '../../../../domain/record/tasks/task';

const KINDS = {
  instruction: {icon: ClipboardList, tone: 'info'},
  file: {icon: FileText, tone: 'info'},
  worksheet: {icon: NotebookPen, tone: 'warning'},
  scale: {icon: ChartLine, tone: 'info'},
} as const;

const WORKSHEETS = new Map([
  ['weeklyCheckIn', Sun],
  ['activityPlan', CalendarCheck],
  ['sleepDiary', Moon],
  ['exposureLadder', Footprints],
]);

/** How a row tells a task from the others: by its kind, and by its form's id if that is one of our worksheets. */
export const lookOf = (kind: TaskKind, formId = '') => ({
  icon: WORKSHEETS.get(formId) ?? KINDS[kind].icon,
  tone: KINDS[kind].tone,
});
