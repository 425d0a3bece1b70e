import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { useInspection } from '@/hooks/inspection/useInspections';
import type { InspectionRequest } from '@/types/api';

import { InspectionSkeleton } from './InspectionSkeleton';

interface InspectionLoaderProps {
  inspectionId: string;
  children: (inspection: InspectionRequest) => ReactNode;
}

export function InspectionLoader({ inspectionId, children }: InspectionLoaderProps) {
  const query = useInspection(inspectionId);
  return (
    <QueryView query={query} skeleton={<InspectionSkeleton />}>
      {children}
    </QueryView>
  );
}
