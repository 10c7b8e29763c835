export { OperatorGate as default } from '../../components/layout/OperatorGate';
