export type { Tone } from '@hourwell/theme';
export * from './UiProvider';

export * from './foundation/Action';
export * from './foundation/AlwaysDark';
export * from './foundation/Icon';
export * from './foundation/makeStyles';
export * from './foundation/Tappable';
export * from './foundation/Text';
export * from './foundation/useLayout';
export type { IconName } from './foundation/icons';
export type { Ink } from './foundation/ink';
export { useTheme } from './foundation/useTheme';
export { useHaptic, useUi } from './foundation/useUi';
export type { DatePickerProps, Haptic, SkeletonProps, UiDevice } from './foundation/useUi';

export * from './layout/Columns';
export * from './layout/Divider';
export * from './layout/Grid';
export * from './layout/List';
export * from './layout/Row';
export * from './layout/RowGroup';
export * from './layout/Screen';
export * from './layout/Section';
export * from './layout/sectionsBy';
export * from './layout/SideBySide';
export * from './layout/Stack';
export { Card } from './layout/Card';

export * from './controls/Button';
export * from './controls/CheckboxRow';
export * from './controls/Chip';
export * from './controls/Chips';
export * from './controls/ChipStrip';
export * from './controls/Choice';
export * from './controls/IconButton';
export * from './controls/RadioRow';
export * from './controls/Segments';
export * from './controls/Stepper';
export * from './controls/SwitchRow';

export * from './display/Avatar';
export * from './display/Badge';
export * from './display/DateTile';
export * from './display/FigureTile';
export * from './display/IconTile';
export * from './display/KeyValue';
export * from './display/ListRow';
export * from './display/Logo';
export * from './display/StatusPill';

export * from './feedback/Banner';
export * from './feedback/EmptyState';
export * from './feedback/ErrorState';
export * from './feedback/ProgressBar';
export * from './feedback/Pulse';
export * from './feedback/SkeletonList';
export * from './feedback/Spinner';

export * from './overlays/Sheet';
export { useConfirm, useToast } from './overlays/overlayStore';

export * from './fields/DateField';
export * from './fields/DatePicker';
export { useAdvance } from './fields/FieldOrder';
export * from './fields/Input';
export * from './fields/matchesSearch';
export * from './fields/OptionSheet';
export * from './fields/PickerField';
export * from './fields/SearchField';
export * from './fields/SelectField';
export * from './fields/TextField';

export * from './forms/boundFields';
export * from './forms/Form';
export * from './forms/useZodForm';

export * from './navigation/TabBar';
export * from './navigation/TabDisc';
export * from './navigation/TabHeader';
