import type { LogType } from '@weektide/core/records/recordTypes';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';

export interface LogKind {
  type: LogType;
  title: string;
  icon: LucideIcon;
}

export const LOG_KINDS: LogKind[] = [
  { type: 'dose', title: 'Doses', icon: BriefcaseMedical },
  { type: 'weight', title: 'Weights', icon: Weight },
  { type: 'meal', title: 'Meals', icon: Utensils },
  { type: 'water', title: 'Water', icon: GlassWater },
  { type: 'sideEffect', title: 'Side effects', icon: Activity },
];
