import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useOnResume } from '@/features/data/useOnResume';
import type { CameraPermission } from '@/services/camera/camera';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

const QUERY_KEY = ['cameraPermission'];

export interface CameraPermissionState {
  query: UseQueryResult<CameraPermission>;
  requestPermission(): void;
}

/** Reads the permission on mount and on resume, since the user can change it in Settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => camera.getPermission(), gcTime: 0 });
  const { mutate } = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
    onError: logError,
  });
  useOnResume(() => void query.refetch());
  return { query, requestPermission: () => mutate() };
}
