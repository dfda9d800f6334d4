const password = 'gearproof-dev';

export const adminLogin = {
  role: 'admin',
  name: 'Carla Mendes',
  email: 'carla@acme.example',
  password,
};

export const technicianLogin = {
  role: 'technician',
  name: 'Tiago Ramos',
  email: 'tiago@acme.example',
  password,
};

export const employeeLogin = {
  role: 'employee',
  name: 'Gabriela Martins',
  email: 'gabriela@acme.example',
  password,
};

export const testLogins = [adminLogin, technicianLogin, employeeLogin];
