import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

/** How a row tells each kind of task from the others. */
export const LOOKS = {
  instruction: {icon: ClipboardList, tone: 'info'},
  file: {icon: FileText, tone: 'info'},
  worksheet: {icon: NotebookPen, tone: 'warning'},
  scale: {icon: ChartLine, tone: 'info'},
} as const;
