export default [`alter table media add bytes bigint not null default 0`];
