import { mediaFilesSchema } from '@airfield/domain/media/schemas';
import { workOrderFieldsSchema } from '@airfield/domain/workOrders/schemas';
import { z } from 'zod';
import type { FieldProps } from '../../../ui/form/useField.ts';

export const workOrderFormSchema = workOrderFieldsSchema.extend({ files: mediaFilesSchema });
export type WorkOrderFormValues = z.infer<typeof workOrderFormSchema>;

export interface WorkOrderFieldProps {
  control: FieldProps<WorkOrderFormValues>['control'];
}
