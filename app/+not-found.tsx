export { GoHome as default } from "@/components/shell/GoHome";
