import ReceptionPage from '../../screens/reception/ReceptionPage';

export default [
  {
    name: 'Reception',
    path: 'reception',
    title: 'Reception',
    icon: 'qr-code',
    component: ReceptionPage,
    withoutSignIn: true,
  },
];
