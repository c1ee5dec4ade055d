import type { DoseForm } from '@weektide/core/records/medication';
import type { LucideIcon } from 'lucide-react-native';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';

export const DOSE_FORM_ICONS: Record<DoseForm, LucideIcon> = { injection: Syringe, tablet: Pill };
