export { VisitReportScreen as default } from '@/features/reports/VisitReportScreen';
